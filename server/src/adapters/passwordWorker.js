import bcrypt from 'bcryptjs';

const COST = 10;

export function hashPassword({ password }) {
  return bcrypt.hashSync(password, COST);
}

export function verifyPassword({ password, passwordHash }) {
  if (passwordHash) return bcrypt.compareSync(password, passwordHash);
  // Takes as long as a comparison, so that timing does not reveal whether the account exists.
  hashPassword({ password });
  return false;
}
