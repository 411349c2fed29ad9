export function MyPostsSection() {
  return null;
}
