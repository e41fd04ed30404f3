{% macro render_icon(name) %}<svg aria-hidden="true"><use href="#{{ name }}"/></svg>{% endmacro %}

{% macro render_french_badge() %}<span class="badge grey">In French</span>{% endmacro %}

{% macro render_text(text) %}
  {% if text.has_translation(*lang) %}
    <span class="text">{{ self.truncate_text(text.get(*lang)) }}</span>
  {% else %}
    {{ render_french_badge() }} <span class="text" lang="fr">{{ self.truncate_text(text.fr) }}</span>
  {% endif %}
{% endmacro %}

{% macro render_level(title, kind) %}
  <p>
    <span class="secondary">{{ title }}</span><br>
    {% if let Some(level) = self.get_current_level(*kind) %}
      <span class="badge {{ level.to_value() }}">{{ self.format_level(*kind, level) }}</span>
    {% else %}
      <span class="badge grey">{{ labels.no_data }}</span>
    {% endif %}
  </p>
{% endmacro %}
