export const layout = { gutter: 20, cardRadius: 24, fieldRadius: 16, readableWidth: 720 } as const;
