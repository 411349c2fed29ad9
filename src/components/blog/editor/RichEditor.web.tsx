import { EditorContent, useEditor, useEditorState } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useColors } from '@/context/theme';
import { FormatBar } from './FormatBar';
import { editorCss, FORMATS, TOGGLES, type RichEditorProps } from './richEditing';

const extensions = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    horizontalRule: false,
    trailingNode: false,
    link: { openOnClick: false },
  }),
];

export function RichEditor({ initialHtml, label, onChange }: RichEditorProps) {
  const editor = useEditor({
    extensions,
    content: initialHtml,
    // tiptap would read WhatsApp's pasted *bold* as italics.
    enablePasteRules: ['link'],
    editorProps: { attributes: { role: 'textbox', 'aria-label': label, 'aria-multiline': 'true' } },
    onUpdate: (update) => onChange(update.editor.getHTML()),
  });
  const selection = useEditorState({
    editor,
    selector: ({ editor: current }) => ({
      active: Object.fromEntries(FORMATS.map((format) => [format, current.isActive(format)])),
      link: current.getAttributes('link').href as string | undefined,
      canLink: !current.state.selection.empty || current.isActive('link'),
    }),
  });
  const edit = () => editor.chain().focus();
  return (
    <>
      <style>{editorCss(useColors(), 1)}</style>
      <EditorContent editor={editor} style={{ flex: '1 1 0', overflowY: 'auto' }} />
      <FormatBar
        {...selection}
        onToggle={(format) =>
          (format === 'heading'
            ? edit().toggleHeading({ level: 2 })
            : edit()[TOGGLES[format]]()
          ).run()
        }
        onLink={(href) => {
          const wholeLink = edit().extendMarkRange('link');
          (href ? wholeLink.setLink({ href }) : wholeLink.unsetLink()).run();
        }}
        onUndo={() => edit().undo().run()}
      />
    </>
  );
}
