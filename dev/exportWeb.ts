import { expo, finished } from './expo';
import { main } from './main';

// The browser tests, the screenshots and the benchmark run this build, from dev/dist.
main(() => finished(expo(['export', '--platform', 'web'], __dirname)));
