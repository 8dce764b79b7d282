export const updates = {
  heading: 'Site update',
  new: 'New update',
  text: 'What happened on site?',
  post: 'Post update',
  empty: 'No updates yet',
  emptyHint: 'News and photos from the site will appear here.',
};
