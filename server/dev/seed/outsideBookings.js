export async function seedOutsideBookings() {}
