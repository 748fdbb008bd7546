import { i18n } from '../../i18n/i18n';

export const CONTACT_ROLES = ['relative', 'doctor', 'pharmacy'] as const;

/** Translates one of `CONTACT_ROLES`. Any other role is free text. */
export function formatContactRole(role: string): string {
  const knownRole = CONTACT_ROLES.find(other => other === role);
  return knownRole ? i18n.t(`patients.contacts.roles.${knownRole}`) : role;
}
