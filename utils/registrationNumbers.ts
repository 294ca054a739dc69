const SGK_NO_GROUPS = /^(\d)(\d{4})(\d{2})(\d{2})(\d{7})(\d{3})(\d{2})(\d{2})(\d{3})$/;

export function removeSeparators(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

/** In the groups that SGK prints: 2 2059 01 01 1234567 041 07 12 000. */
export function formatSgkNo(sgkNo: string | null | undefined): string | undefined {
  return sgkNo?.match(SGK_NO_GROUPS)?.slice(1).join(' ');
}

/** 20.30.11 */
export function formatNaceCode(naceCode: string | null | undefined): string | undefined {
  return naceCode?.match(/\d\d/g)?.join('.');
}
