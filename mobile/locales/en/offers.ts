export default {
  notifications: {
    channel: 'Offers and pay',
  },
};
