import { configureGlobal } from 'fast-check';
import { clock, NOW } from '@/test/support/clock';

configureGlobal({ seed: 18_016 });

// Test files share their modules, so the last one may have moved the clock.
clock.set(NOW);
