export const bookingTasks = {};
