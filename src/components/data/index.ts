export { default as DataTab } from './DataTab';
