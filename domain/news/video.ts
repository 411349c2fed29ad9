const YOUTUBE =
  /^https?:\/\/(?:(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\?(?:[^#]*&)?v=|(?:embed|shorts|live|v)\/)|youtu\.be\/)(?!videoseries|live_stream)([\w-]{11})(?![\w-])/;
const VIMEO = /^https?:\/\/(?:www\.|player\.)?vimeo\.com\/(?:video\/)?(\d+)/;
const FACEBOOK_PLAYER = /^https:\/\/www\.facebook\.com\/plugins\/video\.php\?/;
const VIDEO_FILE = /^https?:\/\/[^?#]+\.(mp4|m4v|webm|mov|m3u8)([?#]|$)/i;

/** The address to store for a video that the app can play, or null for anything else. */
export function videoAddress(url: string): string | null {
  const youtubeId = YOUTUBE.exec(url)?.[1];
  if (youtubeId) return `https://www.youtube.com/watch?v=${youtubeId}`;
  const vimeoId = VIMEO.exec(url)?.[1];
  if (vimeoId) return `https://vimeo.com/${vimeoId}`;
  return FACEBOOK_PLAYER.test(url) || VIDEO_FILE.test(url) ? url : null;
}

interface Playback {
  /** Only the known hosts' players are ever framed. Anything else is treated as a media file. */
  kind: 'frame' | 'file';
  src: string;
}

export function playbackOf(videoUrl: string): Playback {
  const youtubeId = YOUTUBE.exec(videoUrl)?.[1];
  if (youtubeId) {
    const src = `https://www.youtube-nocookie.com/embed/${youtubeId}?autoplay=1&playsinline=1&rel=0`;
    return { kind: 'frame', src };
  }
  const vimeoId = VIMEO.exec(videoUrl)?.[1];
  if (vimeoId) {
    return { kind: 'frame', src: `https://player.vimeo.com/video/${vimeoId}?autoplay=1&dnt=1` };
  }
  return { kind: FACEBOOK_PLAYER.test(videoUrl) ? 'frame' : 'file', src: videoUrl };
}
