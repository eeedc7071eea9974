export async function seedCalendar() {}
