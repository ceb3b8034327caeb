import { getDistanceMeters } from '@meguricho/domain/geography/coordinates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { useFormat } from '../../../hooks/useFormat';
import type { VisitEditor } from '../hooks/useVisitEditor';
import { GoshuinField } from './GoshuinField';
import { NoteField } from './NoteField';
import { PhotosField } from './PhotosField';
import { PrivacyField } from './PrivacyField';
import { SpotCard } from './SpotCard';
import { VisitDateField } from './VisitDateField';

/** Large grounds and a spot's approximate pin both fit within this distance. */
const SAME_SITE_METERS = 2000;

interface VisitFieldsProps {
  editor: VisitEditor;
  visitId: string;
  /** Takes the spot's place while the spot is not on the device. */
  missingSpot: ReactNode;
}

export function VisitFields({ editor, visitId, missingSpot }: VisitFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { spot, location, capture } = editor;
  const changeSpot = () => editor.setIsChangingSpot(true);

  const distanceMeters =
    spot && location.coordinates ? getDistanceMeters(location.coordinates, spot) : Infinity;
  const isPhotoOutOfRange =
    spot && capture.position && getDistanceMeters(capture.position, spot) > SAME_SITE_METERS;

  return (
    <>
      {spot ? (
        <SpotCard
          category={spot.category}
          name={format.getName(spot)}
          details={[
            format.getSecondaryName(spot),
            format.getPrefectureName(spot.prefectureCode),
            distanceMeters <= SAME_SITE_METERS &&
              t('record.spot.distance', { distance: format.formatDistance(distanceMeters) }),
          ]}
          onChange={changeSpot}
        />
      ) : (
        missingSpot
      )}
      {isPhotoOutOfRange && (
        <Notice
          icon="location-outline"
          message={t('record.capture.position')}
          action={{ label: t('record.capture.showSpots'), onPress: changeSpot }}
        />
      )}
      <VisitDateField editor={editor} visitId={visitId} />
      {/* Above the images, so that it is seen before Save without scrolling. */}
      <PrivacyField editor={editor} />
      <GoshuinField editor={editor} />
      <PhotosField editor={editor} />
      <NoteField form={editor.form} />
    </>
  );
}
