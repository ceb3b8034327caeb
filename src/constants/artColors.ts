/** Colours of the landscape behind each category's building. Pictures look the same in both themes. */
export const LANDSCAPE_COLORS = {
  shrine: { skyTop: '#9DBAD8', skyBottom: '#EBD9C4', hills: '#3D5A8A', building: '#C23B22' },
  temple: { skyTop: '#F3C98B', skyBottom: '#F8E6C8', hills: '#4A4660', building: '#1A2845' },
  castle: { skyTop: '#B5D3C6', skyBottom: '#F3EBD0', hills: '#3F6F4E', building: '#22384A' },
} as const;

export const LANDSCAPE_GROUND_COLOR = '#2C3650';
export const LANDSCAPE_SUN_COLOR = '#FFFFFF';
