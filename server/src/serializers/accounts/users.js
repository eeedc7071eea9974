export function serializeUser(user) {
  return {
    id: user.id,
    email: user.email,
    display_name: user.display_name,
    phone: user.phone,
    roles: user.roles,
    has_password: user.password_hash !== null,
    has_guide_profile: user.has_guide_profile,
    created_at: user.created_at,
  };
}
