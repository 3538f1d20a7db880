import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { newId } from '@/services/store';

/** Gives a new inspection its own address at once, so that a reload finds what was typed. */
export function NewInspection(): ReactElement {
  const { client } = useLocalSearchParams<{ client?: string }>();
  const [id] = useState(newId);
  return <Redirect href={{ pathname: '/inspections/[id]', params: { id, client } }} />;
}
