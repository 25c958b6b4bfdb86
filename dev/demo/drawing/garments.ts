/** SVG path data in a 1200 x 900 view box. Paths describe the right half and are mirrored about x = 600. */
export interface GarmentDrawing {
  cloth: { color: string; pattern: string; thread: string; button: string };
  outline: string;
  /** Raised parts such as collars, cuffs and pockets. */
  panels: string[];
  /** Areas where the inside of the garment shows. */
  opening: string;
  stitches: string;
  folds: string;
  buttonPositions: number[];
}

export const GARMENTS: Record<string, GarmentDrawing> = {
  shirt: {
    cloth: {
      color: '#b9d3ee',
      pattern:
        '<path d="M6 0V48M22 0V48M38 0V48" stroke="#f6f9fd" stroke-width="5"/>',
      thread: '#3f5f8c',
      button: '#fbf7ee',
    },
    outline:
      'M599 110H662L790 165Q822 182 838 235L940 650L862 674L778 350Q764 560 778 755Q700 830 599 815Z',
    panels: [
      'M599 190H618V816H599Z',
      'M858 660L937 636L952 700L872 722Z',
      'M600 192L655 100L680 126L662 232Z',
    ],
    opening: 'M599 104Q630 106 655 100L599 192Z',
    stitches:
      'M782 168Q752 250 772 346M672 176L770 192M770 748Q696 818 624 806M612 205V810',
    folds: 'M810 300L890 610M700 420Q715 580 690 740',
    buttonPositions: [215, 310, 405, 500, 595, 690],
  },
  jacket: {
    cloth: {
      color: '#2f4168',
      pattern:
        '<path d="M12 0V48M0 12H48" stroke="#7f93bd" stroke-opacity=".45" stroke-width="1.5"/>',
      thread: '#e6dcc3',
      button: '#8a5a2b',
    },
    outline:
      'M599 100H660L800 160Q826 172 834 230L892 720L806 734L772 380Q756 520 786 785Q700 815 650 805Q606 790 599 690Z',
    panels: [
      'M599 490L652 96L690 130L704 205L676 222L724 246Z',
      'M662 610L756 604L760 644L664 652Z',
    ],
    opening: 'M599 98H654L599 490Z',
    stitches:
      'M796 164Q762 260 770 376M690 400Q698 500 694 600M812 704L884 692M612 470L710 252',
    folds: 'M806 300L846 660M735 330Q722 450 738 580',
    buttonPositions: [520, 620],
  },
  trousers: {
    cloth: {
      color: '#b39a74',
      pattern:
        '<path d="M0 48L48 0M0 24L24 0M24 48L48 24M0 12L12 0M0 36L36 0M12 48L48 12M36 48L48 36" stroke="#7d6645" stroke-opacity=".35" stroke-width="2.5"/>',
      thread: '#4d3a22',
      button: '#3e2c1a',
    },
    outline: 'M599 90L738 82Q782 220 778 340L772 830L648 834L608 350L599 335Z',
    panels: [
      'M599 84L738 74L748 112L599 122Z',
      'M676 74H688V124H676Z',
      'M644 802L774 798L774 836L647 840Z',
    ],
    opening: 'M599 66L734 70L738 76L599 86Z',
    stitches: 'M712 118Q720 190 768 232M600 124V330M768 250L764 796',
    folds: 'M672 135L708 795',
    buttonPositions: [103],
  },
  dress: {
    cloth: {
      color: '#9c2f45',
      pattern:
        '<g fill="#f8e7dc"><circle cx="12" cy="12" r="3.5"/><circle cx="36" cy="36" r="3.5"/></g>',
      thread: '#f8e7dc',
      button: '#e9c77b',
    },
    outline:
      'M599 95L662 78L722 98L772 190L722 220L708 205Q710 290 684 365Q800 560 862 785Q740 850 599 842Z',
    panels: ['M599 345L692 340L694 382L599 388Z'],
    opening: 'M599 95L662 78Q650 165 599 178Z',
    stitches:
      'M672 86Q660 175 599 190M716 102Q696 150 706 202M655 335L662 255M848 770Q735 830 599 824',
    folds: 'M625 400L655 815M660 400Q730 600 765 800',
    buttonPositions: [215, 260, 305],
  },
};
