export async function seedReviews() {}
