{%- import "public_page_macros.html" as macros -%}
{% if snapshot.crisis_level != CrisisLevel::None %}
  <div class="banner row {% if snapshot.crisis_active && !snapshot.is_exercise %}red{% else %}blue{% endif %}">
    {{ macros::render_icon("siren") }}
    <p>
      {% if snapshot.is_exercise %}<b>{{ labels.exercise_notice }}</b><br>{% endif %}
      <span class="overline">{{ self.get_label(Section::CrisisLevel, snapshot.crisis_level) }}</span>
    </p>
  </div>
{% endif %}
