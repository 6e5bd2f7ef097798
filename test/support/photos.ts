import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function drawing(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export const jpeg = () => drawing().jpeg().toBuffer();

export function upload(person, bytes, id = randomUUID()) {
  return person.put(`/v1/photos/${id}`, bytes, { headers: { 'Content-Type': 'image/jpeg' } });
}
