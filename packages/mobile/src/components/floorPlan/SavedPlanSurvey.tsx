// Survey Detail indoors: the plan in place of the map, with the result first.
import ImageIcon from 'lucide-react-native/icons/image';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlanEditor } from '../../hooks/floorPlan/usePlanEditor';
import { usePlanImagePicker } from '../../hooks/floorPlan/usePlanImagePicker';
import type { SurveyEvaluation } from '../../models/evaluation';
import { getRecordedSignalType } from '../../models/survey';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';
import { SurveyMetadataSection } from '../analysis/SurveyMetadataSection';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { RouteTargetPanel } from '../evaluation/RouteTargetPanel';
import { SurveyResult } from '../evaluation/SurveyResult';
import { MetricGlossary } from '../signal/MetricGlossary';
import { PlanEditorNotice } from './PlanEditorNotice';
import { PlanSurveyLayout, type PlanSurveyData } from './PlanSurveyLayout';

type SavedPlanSurveyProps = Omit<PlanSurveyData, 'simSlot'> & {
  evaluation: SurveyEvaluation;
};

export function SavedPlanSurvey(props: SavedPlanSurveyProps): ReactElement {
  const { survey, evaluation, allSimMeasurements } = props;
  const { floorPlan, routeTarget, note, importNotes } = survey;
  const editor = usePlanEditor(survey, allSimMeasurements);
  const picker = usePlanImagePicker(survey.id);
  return (
    <PlanSurveyLayout
      {...props}
      editor={editor}
      simSlot={evaluation.simSlot}
      topBar={
        <View style={styles.notice}>
          <PlanEditorNotice editor={editor} />
        </View>
      }
      headline={<SurveyResult survey={survey} evaluation={evaluation} />}
    >
      <Button
        label={floorPlan.rooms.length > 0 ? 'Edit rooms' : 'Add room'}
        icon={SquareDashed}
        variant="secondary"
        onPress={editor.openRooms}
      />
      {floorPlan.imageId === null && (
        <Button
          label="Add a picture of the plan"
          icon={ImageIcon}
          variant="secondary"
          isPending={picker.isPending}
          onPress={picker.run}
        />
      )}
      {picker.errorMessage !== null && (
        <Notice tone="error" message={picker.errorMessage} />
      )}
      {/* A lighting target is set in each room's own section. */}
      {routeTarget && routeTarget.kind !== 'lighting' && (
        <Section title="Target">
          <RouteTargetPanel survey={survey} />
        </Section>
      )}
      {note !== '' && (
        <Section title="Note">
          <AppText selectable>{note}</AppText>
        </Section>
      )}
      {importNotes.length > 0 && (
        <Section title="Import notes" note={importNotes.join('\n')} />
      )}
      <SurveyMetadataSection survey={survey} />
      <MetricGlossary signalType={getRecordedSignalType(survey.signalType)} />
    </PlanSurveyLayout>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginTop: SPACING.s,
    marginHorizontal: SPACING.l,
    borderRadius: RADII.m,
    boxShadow: FLOATING_SHADOW,
  },
});
