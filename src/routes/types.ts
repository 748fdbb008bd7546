import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MeasurementType } from '../domain/measurements';

export type TabParamList = {
  Round: undefined;
  Team: undefined;
  Map: undefined;
  /** `patientId` is the patient of a tablet's detail pane. */
  Patients: { patientId: string } | undefined;
  Settings: undefined;
};

/** The screens that Settings and Members open: beside them on a tablet, over them on a phone. */
export type DetailParamList = {
  Billing: undefined;
  ChangePassword: undefined;
  Connector: undefined;
  ConnectorImport: undefined;
  DeleteAccount: undefined;
  Devices: { practitionerId: string } | undefined;
  EditPractice: undefined;
  EditProfile: undefined;
  InviteMember: { practitionerId: string } | undefined;
  MemberDetail: { practitionerId: string };
};

export type DetailRoute = {
  [Name in keyof DetailParamList]: { name: Name; params?: DetailParamList[Name] };
}[keyof DetailParamList];

/** The screens of a signed-in member. Parameters hold ids and civil dates, never patient data. */
export type RootStackParamList = DetailParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddMeasurement: { visitId: string; type: MeasurementType };
  CarePlanItem: { patientId: string; itemId?: string };
  EditPatient: { patientId: string; isContactsOnly?: boolean } | undefined;
  Members: undefined;
  DocumentCapture: { patientId: string; visitId: string };
  DocumentViewer: { patientId: string; documentId: string };
  MeasurementHistory: { patientId: string; type?: MeasurementType };
  MedicalPhoto: { patientId: string; visitId?: string };
  NewAppointment: { date?: string; patientId?: string; practitionerId?: string } | undefined;
  NotesFeed: { patientId: string } | undefined;
  PatientDetail: { patientId: string };
  PatientPin: { patientId: string };
  PhotoComparison: { patientId: string; photoId: string };
  PhotoViewer: { patientId: string; photoId: string };
  SyncStatus: undefined;
  VisitAuditTrail: { visitId: string };
  VisitDetail: { visitId: string };
  /** Edits `seriesId` from `date` on, or plans new visits, for `itemId` if it is given. */
  VisitSeries: { patientId: string; seriesId?: string; date?: string; itemId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  // Types `useNavigation()` everywhere.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
