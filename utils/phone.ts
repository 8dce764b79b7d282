/** A Thai mobile number as people write it (081-234-5678). Any other number stays in E.164. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+66(\d{2})(\d{3})(\d{4})$/, '0$1-$2-$3').replace(/^\+66/, '0');
}
