/** For `expect(reply).toMatchObject(refusal(404, 'not_found'))`. */
export function refusal(status: number, code: string) {
  return { status, body: { code } };
}
