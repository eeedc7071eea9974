/** The bytes of the multipart field `photo`, or undefined when it is not a file. */
export function getUploadedPhoto(req) {
  return req.files?.find((file) => file.fieldname === 'photo')?.buffer;
}
