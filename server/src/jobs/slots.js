export const slotTasks = {};
