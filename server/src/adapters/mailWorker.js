import nodemailer from 'nodemailer';
import { workerData } from 'piscina';

const transport = nodemailer.createTransport(workerData.transportOptions, workerData.defaults);

/** An error loses its fields on the way to the main thread, so a failure is returned instead. */
export async function sendMail(mail) {
  try {
    await transport.sendMail(mail);
    return null;
  } catch ({ message, code, command, response, responseCode }) {
    return { message, code, command, response, responseCode };
  }
}
