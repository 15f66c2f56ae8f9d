import type { Href } from 'expo-router';

export function getSpareHref(spareId: string): Href {
  return { pathname: '/spare/[id]', params: { id: spareId } };
}

export function getEditorHref(spareId: string, section?: 'schedule'): Href {
  return { pathname: '/spare/[id]/edit', params: { id: spareId, section } };
}
