import { createReporter } from './trackingReports';

// A browser gives positions only to a page that is in view.
const reporter = createReporter();

export async function startTracking(options) {
  reporter.start(options);
}

export const stopTracking = reporter.stop;
