export { saveQuizAttempts } from './attempts';
