export { prepareServer as default } from '../support/sync/realServer';
