export const BLOCK_REASON_ICONS = {
  owner_stay: 'home-outline',
  maintenance: 'construct-outline',
  enhancement: 'sparkles-outline',
};

export const BLOCK_REASONS = Object.keys(BLOCK_REASON_ICONS);
