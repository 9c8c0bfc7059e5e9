// Enough for people to recognise their own, and no use to anyone else.

export function maskPhone(phone: string): string {
  return `••• ${phone.slice(-3)}`;
}

export function maskEmail(email: string): string {
  return email.replace(/(?<=.).*(?=@)/, '•••');
}
