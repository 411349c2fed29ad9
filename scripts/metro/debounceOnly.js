export { default as debounce } from 'lodash/debounce';
