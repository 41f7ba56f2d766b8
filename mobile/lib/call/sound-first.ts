/** Sent twice and with its headers, this fits into 80 kbit/s. With less, Opus stops repairing lost packets itself. */
const SPEECH_BITS_PER_SECOND = 18_000;

/** Rewrites a description for the other side, which then sends speech that survives a thin and lossy line. */
export function putSoundFirst(sdp: string): string {
  return sdp
    .split(/^(?=m=)/m)
    .map((section) => (section.startsWith('m=audio') ? preferRedundancy(fixRate(section)) : section))
    .join('');
}

/** Without the estimate of bandwidth, whose padding would crowd a line that has room for speech alone. */
function fixRate(section: string): string {
  return section
    .replace(/^a=.*transport-(wide-)?cc.*\r\n/gm, '')
    .replace('useinbandfec=1', `$&;maxaveragebitrate=${SPEECH_BITS_PER_SECOND}`);
}

/** Each packet then repeats the one before it. */
function preferRedundancy(section: string): string {
  const redundant = /^a=rtpmap:(\d+) red\/48000/im.exec(section)?.[1];
  if (!redundant) return section;
  return section.replace(/^(m=audio \S+ \S+) ([\d ]+)/, (_line, start: string, formats: string) =>
    [start, ...new Set([redundant, ...formats.split(' ')])].join(' '),
  );
}
