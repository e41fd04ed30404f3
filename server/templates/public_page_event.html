{%- import "public_page_macros.html" as macros -%}
<article class="card">
  <div class="padded stack {% if event.is_exercise %}blue{% else %}severity-{{ event.severity }}{% endif %}">
    <p class="row overline">
      {{ macros::render_icon("siren") }}
      {% if event.is_exercise %}{{ self.get_exercise_label() }} ·{% endif %}
      {{ self.get_label(Section::Severity, event.severity) }} ·
      {{ self.get_label(Section::Category, event.category) }}
    </p>
    {% if let Some(instruction) = event.instruction %}
      <h2 class="instruction">{{ self.get_label(Section::Instruction, instruction) }}</h2>
      <p><b>{{ macros::render_text(event.title) }}</b></p>
    {% else %}
      <h2>{{ macros::render_text(event.title) }}</h2>
    {% endif %}
  </div>
  <div class="padded stack">
    <p class="secondary">{{ labels.started_at }} {{ self.format_time(event.started_at) }}</p>
    <p>{{ macros::render_text(event.description) }}</p>
    {% if !event.updates.is_empty() %}
      <ol class="updates stack">
        {% for update in event.updates.iter().take(*limit.update_count) %}
          <li>
            <p class="secondary">{{ self.format_time(update.created_at) }}</p>
            {{ macros::render_text(update.text) }}
          </li>
        {% endfor %}
      </ol>
    {% endif %}
  </div>
</article>
