import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 18_016 });
