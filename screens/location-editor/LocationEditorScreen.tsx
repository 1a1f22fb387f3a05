import type { ReactElement } from 'react';
import EditorFallback from '../../components/forms/EditorFallback';
import { useCitiesQuery } from '../../hooks/cities/useCitiesQuery';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import LocationEditor from './LocationEditor';

export default function LocationEditorScreen(): ReactElement {
  const locationQuery = useStaffLocationQuery();
  const citiesQuery = useCitiesQuery();
  if (locationQuery.data === undefined) {
    return <EditorFallback query={locationQuery} />;
  }
  if (!citiesQuery.data) {
    return <EditorFallback query={citiesQuery} />;
  }
  return <LocationEditor location={locationQuery.data} cities={citiesQuery.data} />;
}
