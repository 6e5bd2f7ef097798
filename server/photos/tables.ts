export interface PhotoTables {
  photos: { userId: string; id: string; createdAt: string; jpeg: Buffer };
}
