import { readFileSync } from 'node:fs';

export function readQuestions(path = 'test/domain/assistants/tuningQuestions.txt') {
  const [, ...sections] = readFileSync(path, 'utf8').split(/^\[/m);
  return sections.flatMap((section) => {
    const [heading, ...lines] = section.trim().split('\n');
    return lines.map((line) => {
      const [guides, text] = line.split(' | ');
      return {
        assistant: heading.slice(0, -1),
        text,
        guides: guides === '-' ? [null] : guides.split(' '),
      };
    });
  });
}
