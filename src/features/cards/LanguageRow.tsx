import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { type Language, languageNames, languages } from '../../locales/languages';
import { Card } from '../../ui/Card';
import { CheckRow, Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

interface Props {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageRow({ value, onChange }: Props) {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t`The card’s language`;

  function selectLanguage(language: Language) {
    onChange(language);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Row label={label} detail={languageNames[value]} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <Card rows role="radiogroup" aria-label={label}>
            {languages.map((language) => (
              <CheckRow
                key={language}
                role="radio"
                label={languageNames[language]}
                checked={language === value}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
