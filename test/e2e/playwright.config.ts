export { baseConfig as default } from '../browser/base-config';
