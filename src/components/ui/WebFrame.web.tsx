import { View } from 'react-native';
import type { WebFrameProps } from './WebFrame';

export function WebFrame({ title, source, style }: WebFrameProps) {
  const content =
    'uri' in source
      ? {
          src: source.uri,
          allow: 'autoplay; fullscreen',
          sandbox: 'allow-scripts allow-same-origin allow-popups',
        }
      : { srcDoc: source.html, sandbox: '' };
  return (
    <View style={style}>
      <iframe title={title} {...content} style={{ width: '100%', height: '100%', border: 0 }} />
    </View>
  );
}
