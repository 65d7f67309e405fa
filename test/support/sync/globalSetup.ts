export { prepareServer as default } from './realServer';
