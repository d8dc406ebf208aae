import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';

import type { LucideIcon } from '../../ui/Icon';
import type { Tone } from '../../ui/tokens';
import { getFileExtension } from './formats';

interface FileAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES: (FileAppearance & { extensions: string[] })[] = [
  { extensions: ['PDF'], icon: FileText, tone: 'danger' },
  { extensions: ['DOC', 'DOCX', 'ODT', 'RTF', 'TXT', 'PAGES'], icon: FileText, tone: 'info' },
  { extensions: ['XLS', 'XLSX', 'ODS', 'CSV'], icon: FileSpreadsheet, tone: 'primary' },
  { extensions: ['PPT', 'PPTX', 'ODP', 'KEY'], icon: Presentation, tone: 'warning' },
  { extensions: ['ZIP', 'RAR', '7Z', 'GZ'], icon: FileArchive, tone: 'warning' },
  { extensions: ['MP4', 'MOV', 'WEBM', 'MKV'], icon: Film, tone: 'info' },
  { extensions: ['M4A', 'MP3', 'WAV', 'OGG'], icon: Music, tone: 'info' },
];

export function getFileAppearance(fileName: string): FileAppearance {
  const extension = getFileExtension(fileName) ?? '';
  return APPEARANCES.find(({ extensions }) => extensions.includes(extension)) ?? { icon: File, tone: 'neutral' };
}
