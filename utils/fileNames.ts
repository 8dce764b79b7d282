const MAX_NAME_BYTES = 200;

const extensions = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png', 'text/csv': 'csv' };

/** A readable name that every file system takes, with the extension of what the file really is. */
export function safeFileName(name: string, mime: keyof typeof extensions): string {
  const letters = Array.from(
    name
      .replace(/\.(pdf|jpe?g|png|csv)\s*$/i, '')
      .replace(/[\0-\x1f\x7f/\\:*?"<>|%#[\]{}^`\u202a-\u202e\u2066-\u2069]/g, '_')
      .replace(/^[\s.]+/, ''),
  );
  const encoder = new TextEncoder();
  let bytes = 0;
  const stem = letters.filter((letter) => (bytes += encoder.encode(letter).length) <= MAX_NAME_BYTES).join('');
  return `${stem.trim() || 'document'}.${extensions[mime]}`;
}
