export const CLIENT_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'jo@example.com',
  display_name: 'Jo Rivera',
  phone: null,
  roles: ['client'],
  has_password: false,
  has_guide_profile: false,
  created_at: '2027-01-04T18:00:00.000Z',
};

export const GUIDE_USER = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'nora@example.com',
  display_name: 'Nora Lindqvist',
  phone: '+14065550123',
  roles: ['client', 'guide'],
  has_password: true,
  has_guide_profile: true,
  created_at: '2027-01-04T18:00:00.000Z',
};

/** A guide who has not finished Guide Setup. */
export const NEW_GUIDE_USER = { ...GUIDE_USER, has_guide_profile: false };
