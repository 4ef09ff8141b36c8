/** Parses `character name` pairs into a map from each character to its LaTeX command. */
function parseCommandTable(table: string): Record<string, string | undefined> {
  return Object.fromEntries(
    [...table.matchAll(/(\S) (\S+)/gu)].map(([, character, name]) => [character, `\\${name}`]),
  );
}

export const SYMBOL_COMMANDS: Record<string, string | undefined> = {
  ...parseCommandTable(`
    α alpha  β beta  γ gamma  δ delta  ϵ epsilon  ε varepsilon  ζ zeta  η eta  θ theta
    ϑ vartheta  ι iota  κ kappa  λ lambda  μ mu  \u00B5 mu  ν nu  ξ xi  π pi  ϖ varpi  ρ rho
    ϱ varrho  σ sigma  ς varsigma  τ tau  υ upsilon  ϕ phi  φ varphi  χ chi  ψ psi  ω omega
    Γ Gamma  Δ Delta  \u2206 Delta  Θ Theta  Λ Lambda  Ξ Xi  Π Pi  Σ Sigma  Υ Upsilon  Φ Phi
    Ψ Psi  Ω Omega  \u2126 Omega
    ± pm  ∓ mp  × times  ÷ div  ⋅ cdot  · cdot  ∙ bullet  ∘ circ  ⋆ star  ∪ cup  ∩ cap
    ∖ setminus  ∧ wedge  ∨ vee  ⊕ oplus  ⊖ ominus  ⊗ otimes  ⊙ odot  † dagger  ¬ neg
    ≤ le  ≥ ge  ⩽ leqslant  ⩾ geqslant  ≠ ne  ≈ approx  ≡ equiv  ≅ cong  ∼ sim  ~ sim  ≃ simeq
    ∝ propto  ≪ ll  ≫ gg  ∈ in  ∉ notin  ∋ ni  ⊂ subset  ⊃ supset  ⊆ subseteq  ⊇ supseteq
    ⊈ nsubseteq  ⊥ perp  ⟂ perp  ∥ parallel  ∦ nparallel  ∣ mid  ∤ nmid  ∴ therefore  ∵ because
    → to  ← leftarrow  ↔ leftrightarrow  ⇒ Rightarrow  ⇐ Leftarrow  ⇔ Leftrightarrow  ↦ mapsto
    ⟶ longrightarrow  ⟵ longleftarrow  ⟹ Longrightarrow  ⟺ Longleftrightarrow  ↑ uparrow
    ↓ downarrow  ⇌ rightleftharpoons
    ∞ infty  ∂ partial  ∇ nabla  ∀ forall  ∃ exists  ∄ nexists  ∅ emptyset  ∠ angle
    ∡ measuredangle  △ triangle  □ square  ℏ hbar  ℓ ell  ℜ Re  ℑ Im  ℵ aleph  √ surd
    … ldots  ⋯ cdots  ⋮ vdots  ⋱ ddots
    ∑ sum  ∏ prod  ∐ coprod  ∫ int  ∬ iint  ∭ iiint  ∮ oint  ⋃ bigcup  ⋂ bigcap  ⋁ bigvee
    ⋀ bigwedge  ⨁ bigoplus  ⨂ bigotimes
    ⟨ langle  ⟩ rangle  \u2329 langle  \u232A rangle  \u3008 langle  \u3009 rangle
    ⌊ lfloor  ⌋ rfloor  ⌈ lceil  ⌉ rceil  ‖ |  { {  } }  % %  # #  $ $  _ _  & &  \\ backslash`),
  '−': '-',
  '–': '-',
  '∗': '*',
  '∶': ':',
  '′': "'",
  '’': "'",
  '″': "''",
  '‴': "'''",
  '^': '\\hat{}',
  ℕ: '\\mathbb{N}',
  ℤ: '\\mathbb{Z}',
  ℚ: '\\mathbb{Q}',
  ℝ: '\\mathbb{R}',
  ℂ: '\\mathbb{C}',
  ⅆ: 'd',
  ⅇ: 'e',
  ⅈ: 'i',
  ' ': '\\ ',
  '\u00A0': '\\ ',
  '\u2002': '\\enspace',
  '\u2003': '\\quad',
  '\u2004': '\\;',
  '\u2005': '\\:',
  '\u2009': '\\,',
};

/** Keyed by combining character. The second command is for a base of several characters. */
export const ACCENT_COMMANDS: Record<string, [string, string?] | undefined> = {
  '\u00AF': ['\\bar', '\\overline'],
  '\u0300': ['\\grave'],
  '\u0301': ['\\acute'],
  '\u0302': ['\\hat', '\\widehat'],
  '\u0303': ['\\tilde', '\\widetilde'],
  '\u0304': ['\\bar', '\\overline'],
  '\u0305': ['\\bar', '\\overline'],
  '\u0306': ['\\breve'],
  '\u0307': ['\\dot'],
  '\u0308': ['\\ddot'],
  '\u030A': ['\\mathring'],
  '\u030C': ['\\check'],
  '\u203E': ['\\bar', '\\overline'],
  '\u20D6': ['\\overleftarrow'],
  '\u20D7': ['\\vec', '\\overrightarrow'],
  '\u20DB': ['\\dddot'],
  '\u20E1': ['\\overleftrightarrow'],
};

/** Keyed by the opening and closing delimiters. */
export const MATRIX_ENVIRONMENTS: Record<string, string | undefined> = {
  '()': 'pmatrix',
  '[]': 'bmatrix',
  '{}': 'Bmatrix',
  '||': 'vmatrix',
  '‖‖': 'Vmatrix',
};

export const STRETCHY_DELIMITERS = '()[]{}|‖⟨⟩\u2329\u232A\u3008\u3009⌊⌋⌈⌉/↑↓';

export const FUNCTION_NAMES = new Set(
  `sin cos tan cot sec csc sinh cosh tanh coth arcsin arccos arctan log ln lg exp lim liminf limsup
   min max inf sup det dim gcd deg arg ker hom Pr`.split(/\s+/),
);
