/** Encodes the titles ['Video', 'AC/DC'] as "/Video/AC%2FDC". */
export function encodeContainerPath(containerTitles: string[]): string {
  return containerTitles
    .map(title => `/${title.replace(/[%/]/g, encodeURIComponent)}`)
    .join('');
}

export function decodeContainerPath(containerPath: string): string[] {
  return containerPath.split('/').slice(1).map(decodeURIComponent);
}
