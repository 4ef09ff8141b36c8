import { DEFAULT_PAPER_LAYOUT, type Paper } from '@/lib/paper/paper';

import { addAnswerLines, createNumberedText, SamplePaperBuilder } from './samplePaperBuilder';

/** A Hindi paper with conjuncts and Hindi printed labels. */
export function createHindiPaper(): Paper {
  const builder = new SamplePaperBuilder('hindi-paper');

  return builder.createPaper({
    schoolName: 'ज्ञानदीप उच्च माध्यमिक विद्यालय',
    examTitle: 'द्वितीय इकाई परीक्षा',
    className: '7',
    subject: 'गणित',
    durationMin: 45,
    examDate: '2027-01-20',
    layout: { ...DEFAULT_PAPER_LAYOUT, labelLanguage: 'hi', optionLabelStyle: 'devanagariAlpha' },
    instructions: createNumberedText(['सभी प्रश्न अनिवार्य हैं।', 'प्रत्येक प्रश्न के अंक उसके सामने दिए गए हैं।']),
    sections: [
      builder.createSection('खंड क', 'निर्देशानुसार उत्तर दीजिए।', [
        builder.createMcq(
          '6 सेमी भुजा वाले वर्ग का क्षेत्रफल कितना है?',
          ['12 वर्ग सेमी', '24 वर्ग सेमी', '36 वर्ग सेमी', '18 वर्ग सेमी'],
          2,
        ),
        builder.createMcq(
          'त्रिज्या $r$ वाले वृत्त की परिधि है',
          ['$\\pi r$', '$2\\pi r$', '$\\pi r^2$', 'इनमें से कोई नहीं'],
          1,
        ),
        builder.createFillBlank('त्रिभुज के तीनों अंतःकोणों का योग ____ होता है।', '180°'),
        builder.createTrueFalse('प्रत्येक पूर्णांक एक परिमेय संख्या है।', true),
        builder.createMatch(3, 'आकृतियों का उनकी भुजाओं की संख्या से मिलान कीजिए।', [
          ['त्रिभुज', 'तीन'],
          ['चतुर्भुज', 'चार'],
          ['षट्भुज', 'छह'],
        ]),
      ]),
      builder.createSection('खंड ख', 'हल सहित उत्तर लिखिए।', [
        addAnswerLines(
          2,
          builder.createWritten(
            2,
            'एक बस 3 घंटे में 135 किमी चलती है। सूत्र $\\text{चाल}=\\frac{\\text{दूरी}}{\\text{समय}}$ से उसकी चाल ज्ञात कीजिए।',
            '45 किमी प्रति घंटा',
          ),
        ),
        builder.createAlternatives(
          builder.createWritten(
            3,
            'उस त्रिभुज का क्षेत्रफल ज्ञात कीजिए जिसका आधार 14 सेमी और ऊँचाई 9 सेमी है।',
            '63 वर्ग सेमी',
          ),
          builder.createWritten(
            3,
            '₹2,500 पर 8% वार्षिक दर से 3 वर्ष का साधारण ब्याज ज्ञात कीजिए।',
            '₹600',
          ),
        ),
      ]),
    ],
  });
}
