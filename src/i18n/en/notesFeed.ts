export const notesFeed = {
  title: 'Notes',
  all: 'All',
  new: 'New · {{count}}',
  newTag: 'New',
  markAllRead: 'Mark all as read',
  openPatient: 'All notes about {{name}}',
  empty: {
    title: 'No notes yet',
    message: 'Notes that you and your colleagues add during visits appear here.',
  },
};
