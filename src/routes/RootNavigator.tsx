import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CarePlanItemScreen } from '../screens/CarePlan/CarePlanItemScreen';
import { DocumentCaptureScreen } from '../screens/DocumentCapture/DocumentCaptureScreen';
import { PatientPinScreen } from '../screens/Map/PatientPinScreen';
import { AddMeasurementScreen } from '../screens/Measurements/AddMeasurementScreen';
import { MeasurementHistoryScreen } from '../screens/Measurements/MeasurementHistoryScreen';
import { DocumentViewerScreen } from '../screens/MediaViewer/DocumentViewerScreen';
import { PhotoComparisonScreen } from '../screens/MediaViewer/PhotoComparisonScreen';
import { PhotoViewerScreen } from '../screens/MediaViewer/PhotoViewerScreen';
import { MedicalPhotoScreen } from '../screens/MedicalPhoto/MedicalPhotoScreen';
import { NewAppointmentScreen } from '../screens/NewAppointment/NewAppointmentScreen';
import { NotesFeedScreen } from '../screens/NotesFeed/NotesFeedScreen';
import { PatientDetailScreen } from '../screens/PatientDetail/PatientDetailScreen';
import { EditPatientScreen } from '../screens/Patients/EditPatientScreen';
import { useKeepScreenOn } from '../screens/Settings/useKeepScreenOn';
import { SyncStatusScreen } from '../screens/SyncStatus/SyncStatusScreen';
import { VisitDetailScreen } from '../screens/Visit/VisitDetailScreen';
import { VisitAuditTrailScreen } from '../screens/VisitAuditTrail/VisitAuditTrailScreen';
import { VisitSeriesScreen } from '../screens/VisitSeries/VisitSeriesScreen';
import { useMembership } from '../store/hooks';
import { MembersPanes } from './DetailNavigator';
import { renderDetailScreens } from './detailScreens';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The tabs, and the detail screens that open over them. */
export function RootNavigator(): ReactNode {
  const { canPlan } = useMembership().practitioner;
  useKeepScreenOn();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
      <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="NotesFeed" component={NotesFeedScreen} />
      <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
      <Stack.Screen name="EditPatient" component={EditPatientScreen} />
      <Stack.Screen name="CarePlanItem" component={CarePlanItemScreen} />
      <Stack.Screen name="VisitSeries" component={VisitSeriesScreen} />
      <Stack.Screen name="AddMeasurement" component={AddMeasurementScreen} />
      <Stack.Screen name="MeasurementHistory" component={MeasurementHistoryScreen} />
      <Stack.Screen name="PatientPin" component={PatientPinScreen} />
      <Stack.Screen name="VisitAuditTrail" component={VisitAuditTrailScreen} />
      {canPlan && <Stack.Screen name="Members" component={MembersPanes} />}
      {renderDetailScreens(canPlan)}
      {/* The swipe-back gesture would compete with panning an image or dragging a crop. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="DocumentCapture" component={DocumentCaptureScreen} />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
        <Stack.Screen name="MedicalPhoto" component={MedicalPhotoScreen} />
        <Stack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
