export { correctGuide, correctGuideLink } from './corrections';
export { assistantAllowance, assistantReply } from './replies';
