export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface PageQuery {
  limit?: number;
  cursor?: string;
}
