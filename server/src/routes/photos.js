export function addPhotoRoutes() {}
