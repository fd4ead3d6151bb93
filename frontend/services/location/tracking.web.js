import { createReporter } from './trackingReports';

// A browser gives positions only to a page that is in view, so there is no background task.
export const { start: startTracking, stop: stopTracking } = createReporter();
